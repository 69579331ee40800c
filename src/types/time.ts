/** A calendar date in the device's time zone, as YYYY-MM-DD. String order is date order. */
export type LocalDate = string;
