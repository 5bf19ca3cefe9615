/* Makes text inputs behave as on a device: no focus ring, and a multiline one grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
