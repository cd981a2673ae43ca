/** "0.2 MB", "48 MB", "1.3 GB": in powers of ten, as phones count. */
export const formatBytes = (bytes: number): string => {
  const [amount, unit] =
    bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  const maximumFractionDigits = amount < 10 ? 1 : 0;
  return `${amount.toLocaleString(undefined, { maximumFractionDigits })} ${unit}`;
};
