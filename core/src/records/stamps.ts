/** Who last changed a field. `at` is on the corrected clock. */
export interface Stamp {
  version: number;
  deviceId: string;
  at: string;
  /** For a status: the last step by any other device, which this device's later steps must not hide. */
  rival?: Stamp;
}

/** By field. A field that still has the value it was created with has none, unless its id is derived. */
export type Stamps = Record<string, Stamp>;
