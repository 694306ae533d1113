export const DETAIL_ICONS = { supply: "cart-outline", detail: "tag-text-outline" };
