/** By default a FlashList fills its viewport two rows at a time, with a layout pass for each pair. */
export const LIST_OVERRIDES = { initialDrawBatchSize: 20 };
