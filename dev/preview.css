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

/*
 * A covered screen keeps its layout, as on a device. With React Navigation's `display: none`, a
 * virtualized list would measure rows of no height, and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
