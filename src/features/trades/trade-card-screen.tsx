export function TradeCardScreen(): null {
  return null;
}
