const DROP_PATH = 'M50 5C57 15 82 39 82 62A32 32 0 0 1 18 62C18 39 43 15 50 5Z';
const SUN_PATH = 'M35 61A15 15 0 0 1 65 61Z';
const HORIZON_PATH = 'M31.5 65.5h37a2.5 2.5 0 0 1 0 5h-37a2.5 2.5 0 0 1 0-5Z';
const REFLECTION_PATH = 'M41.5 75h17a2.5 2.5 0 0 1 0 5h-17a2.5 2.5 0 0 1 0-5Z';

/** A drop with a sunrise cut out of it. Needs a 100 by 100 view box and the `evenodd` fill rule. */
export const LOGO_PATH = DROP_PATH + SUN_PATH + HORIZON_PATH + REFLECTION_PATH;
