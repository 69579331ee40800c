import type { AdaptiveText, PlanInputs } from '../../types/planContent';

type VariantInput = Exclude<keyof PlanInputs, 'visibleScores'>;

/** Either a text for every value, or some of them and a default. A nullable input needs the default. */
type Variants<Value extends string | null> =
  | (null extends Value ? never : Record<NonNullable<Value>, string>)
  | (Partial<Record<NonNullable<Value>, string>> & { default: string });

/** Returns a text that depends on the value of the input named `name`. */
export function varyBy<Name extends VariantInput>(
  name: Name,
  variants: Variants<PlanInputs[Name]>,
): AdaptiveText {
  const texts: Partial<Record<string, string>> = variants;
  return inputs => texts[inputs[name] ?? 'default'] ?? texts.default ?? '';
}

export function resolveText(text: AdaptiveText, inputs: PlanInputs): string {
  return typeof text === 'string' ? text : text(inputs);
}
