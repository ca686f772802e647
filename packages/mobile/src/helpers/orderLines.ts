/** `Day ticket`, or `2 × Day ticket` */
export function formatQuantity(quantity: number, productName: string): string {
  return quantity > 1 ? `${quantity} × ${productName}` : productName;
}
