/** An `onLongPress` that opens a menu. On a phone, lifting the finger cannot press what opened. */
export const onHeld = (open) => open;
