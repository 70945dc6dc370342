import { screen } from '@testing-library/react-native';

function listViews(container) {
  return container.findAll(({ type }) => typeof type === 'string');
}

/**
 * Returns a function that counts the native views rendered since this call, except those inside the
 * containers that it is given. React gives a view a new props object whenever its component renders.
 */
export function trackRenders() {
  const initialProps = new Map(listViews(screen.UNSAFE_root).map((view) => [view, view.props]));

  return function countRendersOutside(...containers) {
    const excludedViews = new Set(containers.flatMap(listViews));
    return listViews(screen.UNSAFE_root).filter(
      (view) => view.props !== initialProps.get(view) && !excludedViews.has(view),
    ).length;
  };
}
