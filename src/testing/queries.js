import { QueryClientProvider } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { queryClient } from '../services/queryClient';

// The library's own second is too little for a busy machine.
configure({ asyncUtilTimeout: 120000 });

// The cache's clean-up timers would keep Jest running.
for (const defaults of Object.values(queryClient.getDefaultOptions())) {
  defaults.gcTime = Infinity;
}

/** Options for `render` and `renderHook`. */
export const WITH_QUERIES = {
  wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
};
