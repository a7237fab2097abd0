import { render } from '@testing-library/react-native';
import { Profiler } from 'react';

function assertStringsInText({ type, children }) {
  for (const child of children ?? []) {
    if (typeof child !== 'string') assertStringsInText(child);
    else if (type !== 'Text') throw new Error(`String "${child}" is in <${type}>, outside <Text>`);
  }
}

/**
 * Renders `element`, and throws when an update commits a string outside `Text`. The library's own
 * `unstable_validateStringsRenderedWithinText` option throws a ReferenceError in version 13.3.
 */
export function renderWithTextCheck(element) {
  let view = null;

  function checkTree() {
    assertStringsInText({ type: 'root', children: [view?.toJSON() ?? []].flat() });
  }

  view = render(
    <Profiler id="text-check" onRender={checkTree}>
      {element}
    </Profiler>,
  );
  checkTree();
}
