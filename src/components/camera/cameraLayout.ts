/** The edge of the controls on either side of the shutter. */
export const SIDE_CONTROL_SIZE = 56;
