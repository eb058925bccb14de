// On a phone, the closing screen receives the second tap while it slides away.
export const ignoreSecondTap = () => {};
