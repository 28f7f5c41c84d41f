/** The keys of an English catalogue, with any text. An object literal of this type can neither lack a key nor add one. */
export type Translated<English> = {
  readonly [Key in keyof English]: English[Key] extends string ? string : Translated<English[Key]>;
};
