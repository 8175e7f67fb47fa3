/** The paths of assets/mark.svg, in a 100 × 100 view box. */
export const markPaths = {
  eye: 'M0.8 48.2C13 30.5 30.5 21 50 21s37 9.5 49.2 27.2a3.2 3.2 0 0 1 0 3.6C87 69.5 69.5 79 50 79S13 69.5 0.8 51.8a3.2 3.2 0 0 1 0-3.6ZM50 26.5a23.5 23.5 0 1 0 0 47a23.5 23.5 0 0 0 0-47Z',
  centerLine: 'M48.9 31h2.2l0.3 6.5h-2.8ZM48.4 41.5h3.2l0.5 10h-4.2ZM47.6 56.5h4.8l0.6 12.5h-6Z',
};
