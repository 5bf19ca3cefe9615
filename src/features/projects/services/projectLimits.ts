// The server enforces these. They bound collections, so the OpenAPI schemas cannot state them.
export const MIN_STATUS_COUNT = 2;
export const MAX_STATUS_COUNT = 30;
export const MAX_FIELD_COUNT = 30;
export const MAX_AUTOMATION_COUNT = 25;
