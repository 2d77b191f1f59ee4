const DEFAULT_SYMBOL_NAME = 'tag.fill';

/** The SF Symbol that the watch shows for each category icon. All exist in watchOS 10. */
export const SYMBOL_NAMES: Record<string, string> = {
  airplane: 'airplane',
  'bag-handle': 'bag.fill',
  barbell: 'dumbbell.fill',
  bicycle: 'bicycle',
  briefcase: 'briefcase.fill',
  bus: 'bus.fill',
  cafe: 'cup.and.saucer.fill',
  car: 'car.fill',
  cart: 'cart.fill',
  cash: 'banknote.fill',
  cut: 'scissors',
  flash: 'bolt.fill',
  'game-controller': 'gamecontroller.fill',
  gift: 'gift.fill',
  hammer: 'hammer.fill',
  home: 'house.fill',
  medkit: 'cross.case.fill',
  paw: 'pawprint.fill',
  people: 'person.2.fill',
  'phone-portrait': 'iphone',
  pricetag: DEFAULT_SYMBOL_NAME,
  receipt: 'doc.text.fill',
  restaurant: 'fork.knife',
  school: 'graduationcap.fill',
  'shield-checkmark': 'checkmark.shield.fill',
  shirt: 'tshirt.fill',
  ticket: 'ticket.fill',
  'trending-up': 'chart.line.uptrend.xyaxis',
  tv: 'tv.fill',
  wine: 'wineglass.fill',
};

export function getSymbolName(icon: string): string {
  return SYMBOL_NAMES[icon] ?? DEFAULT_SYMBOL_NAME;
}
