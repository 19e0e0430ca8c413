export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

const PLAIN_NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,000`: one thousand in English, one in most of Europe. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
/** `1.000`: the reverse case. Other values with three decimals, such as `1.125`, are plain doses. */
const AMBIGUOUS_POINT_PATTERN = /^[+-]?[1-9]\d{0,2}\.\d\d0$/;
/** Groups of three digits with one repeated separator, then an optional different decimal mark. */
const GROUPED_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2}([ .,'’])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/** Folds full-width digits, typographic minus signs and non-breaking spaces to ASCII. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();
}

/** Parses a number as people type it. Blank text gives null, and ambiguous text an error. */
export function parseTypedNumber(typedText: string): ParseResult<number | null> {
  const text = normalizeTypedText(typedText).replace(/ ?([.,+-]) ?/g, '$1');
  if (text === '') return { value: null };
  const decimalValue = Number(text.replace(',', '.'));
  if (AMBIGUOUS_COMMA_PATTERN.test(text) || AMBIGUOUS_POINT_PATTERN.test(text)) {
    return {
      error: `${text} could be ${text.replace(/[.,]/, '')} or ${decimalValue}. Type one of those.`,
    };
  }
  if (PLAIN_NUMBER_PATTERN.test(text)) return { value: decimalValue };

  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  if (!groupSeparator) return { error: 'Enter a number, such as 1.5.' };
  return { value: Number(text.split(groupSeparator).join('').replace(',', '.')) };
}
