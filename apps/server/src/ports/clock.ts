/** The source of business time. Only TOTP, the job queue and request signatures bypass it. */
export interface Clock {
  now(): Date;
}
