/* Makes text inputs behave as on a device: no focus ring, and a multiline one grows with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* On Linux, a text font with monochrome emoji otherwise precedes the color emoji font. */
* {
  font-variant-emoji: unicode !important;
}
