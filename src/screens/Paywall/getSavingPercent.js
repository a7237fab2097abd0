/** How much less a yearly `product` costs than twelve months, rounded down. Otherwise 0. */
export function getSavingPercent(product, products) {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthlyProduct) return 0;
  return Math.max(0, Math.floor(100 - (100 * product.price) / (12 * monthlyProduct.price)));
}
