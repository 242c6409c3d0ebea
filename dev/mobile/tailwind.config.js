// With the default, 'media', NativeWind throws in a browser when its style sheet arrives late, as it does
// under `expo start`. The theme follows the device either way: it is variables, and no `dark:` class.
module.exports = { ...require('@postlark/mobile/tailwind.config'), darkMode: 'class' };
