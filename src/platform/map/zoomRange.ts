/** Shows the whole country on the smallest phone. */
export const MIN_ZOOM = 6;
export const MAX_ZOOM = 19;
