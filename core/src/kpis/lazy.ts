type Makers<Parts> = { [Key in keyof Parts]: () => Parts[Key] };

/** Adds parts that are worked out when first read. They spread and serialise like any other property. */
export function withLazy<Known extends object, Parts>(known: Known, makers: Makers<Parts>): Known & Parts {
  for (const key in makers) {
    const get = () => {
      const value = makers[key]();
      Object.defineProperty(known, key, { value });
      return value;
    };
    Object.defineProperty(known, key, { get, enumerable: true, configurable: true });
  }
  return known as Known & Parts;
}
