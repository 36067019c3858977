function formatCurrency(pence, currency, fractionDigits) {
  return (pence / 100).toLocaleString('en-GB', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Always shows the pence: "£15.00". */
export function formatExactAmount(pence, currency = 'GBP') {
  return formatCurrency(pence, currency, 2);
}

/** Omits zero pence: "£15", "£15.50". */
export function formatAmount(pence, currency = 'GBP') {
  return formatCurrency(pence, currency, pence % 100 === 0 ? 0 : 2);
}

export function formatPrice(pence, currency = 'GBP') {
  return pence === 0 ? 'Free' : formatAmount(pence, currency);
}
