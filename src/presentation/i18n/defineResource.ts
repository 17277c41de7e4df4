/** The keys of the English text without its singular forms, which Chinese does not have. */
type ChineseText<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseText<English[Key]>;
};

interface Resource<English> {
  en: English;
  zh: ChineseText<NoInfer<English>>;
}

/** Declares one feature's text. A key that either language lacks is a type error. */
export function defineResource<English>(resource: Resource<English>): Resource<English> {
  return resource;
}
