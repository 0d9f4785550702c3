import { createOptions } from "@/components/ui/options";
import { damageTypeIcons } from "@/constants/icons";
import { claimStatusLabels, damageTypeLabels, objectCategoryLabels } from "@/constants/labels";
import { CLAIM_STATUSES, DAMAGE_TYPES, OBJECT_CATEGORIES } from "@/shared/claim";

export const DAMAGE_TYPE_OPTIONS = createOptions(DAMAGE_TYPES, damageTypeLabels, damageTypeIcons);
export const OBJECT_CATEGORY_OPTIONS = createOptions(OBJECT_CATEGORIES, objectCategoryLabels);
export const STATUS_OPTIONS = createOptions(CLAIM_STATUSES, claimStatusLabels);
