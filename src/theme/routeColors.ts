/** The route has an outline, so the same colours work on every map style. */
export const routeColors = {
  outline: '#FFFFFF',
  clear: '#2563EB',
  slow: '#F59E0B',
  heavy: '#C2410C',
  offRoad: '#64748B',
};
