const HINGE_SIZE = 28;

function measureHinge() {
  const orientation = new URLSearchParams(window.location.search).get('hinge');
  const { innerWidth: width, innerHeight: height } = window;
  if (orientation === 'vertical') {
    return { orientation, x: (width - HINGE_SIZE) / 2, y: 0, width: HINGE_SIZE, height };
  }
  if (orientation === 'horizontal') {
    return { orientation, x: 0, y: (height - HINGE_SIZE) / 2, width, height: HINGE_SIZE };
  }
  return null;
}

/** `?hinge=vertical` or `?hinge=horizontal` puts a hinge in the middle of the window. */
export const hinge = {
  subscribe(listener) {
    const reportHinge = () => listener(measureHinge());
    reportHinge();
    window.addEventListener('resize', reportHinge);
    return () => window.removeEventListener('resize', reportHinge);
  }
};
