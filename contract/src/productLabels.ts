import { MODEL_LABELS } from './models.ts';
import type { ProductCategory } from './products.ts';
import { capitalizeText } from './text.ts';

export const PRODUCT_CATEGORY_LABELS: Record<ProductCategory, string> = {
  protection: 'Crop protection',
  herbicide: 'Herbicide',
  fertiliser: 'Fertiliser',
};

const MODEL_LABEL_BY_TARGET = new Map<string, string>(Object.entries(MODEL_LABELS));

/** A target is a model name such as `downy`, or a snake_case pest name such as `erineum_mite`. */
export function formatTarget(target: string): string {
  return MODEL_LABEL_BY_TARGET.get(target) ?? capitalizeText(target.replace(/_/g, ' '));
}
