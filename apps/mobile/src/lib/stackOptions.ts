/** The `screenOptions` that every stack starts from. */
export const STACK_OPTIONS = {
  headerShown: false,
  // By default iOS 26 reads a swipe anywhere as Back, also one that pans a diagram or closes a row.
  fullScreenGestureEnabled: false,
};
