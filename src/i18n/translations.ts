import type { Language } from "../domain/preferences/preferencesSchema";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { pt } from "./locales/pt";

type Translations = typeof en;

interface PluralForms {
  one: string;
  other: string;
}

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<Translations>;

/** English defines the keys, so a key that another language lacks is a type error. */
export const TRANSLATIONS: Record<Language, Translations> = { en, es, pt, fr, it };
