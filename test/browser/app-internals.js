/** A handle on the running app's `store`, `queryClient` and `navigation`, found in React's tree. */
export const appInternals = (page) =>
  page.evaluateHandle(() => {
    const root = document.getElementById('root');
    const container = root[Object.keys(root).find((name) => name.startsWith('__reactContainer'))];
    const found = {};
    const fibers = [container.stateNode.current];
    for (const { memoizedProps: props, child, sibling } of fibers) {
      if (props?.store?.dispatch) found.store ??= props.store;
      if (props?.client?.getQueryCache) found.queryClient ??= props.client;
      if (props?.value?.getRootState) found.navigation ??= props.value;
      if (Object.keys(found).length === 3) return found;
      fibers.push(...[child, sibling].filter(Boolean));
    }
    throw new Error(`Found only ${Object.keys(found)} in the app`);
  });
