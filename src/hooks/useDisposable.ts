import {useEffect, useState} from 'react';

interface LoadResult<Resource> {
  loadResource: unknown;
  resource?: Resource;
  error?: unknown;
}

/**
 * Loads a resource, and disposes it on unmount or when `loadResource` changes. Returns `null` while it
 * loads, and throws a load failure to the error boundary.
 */
export function useDisposable<Resource extends {dispose(): unknown}>(
  loadResource: () => Promise<Resource>,
): Resource | null {
  const [result, setResult] = useState<LoadResult<Resource> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    let loadedResource: Resource | undefined;
    loadResource().then(
      resource => {
        loadedResource = resource;
        if (isCurrent) {
          setResult({loadResource, resource});
        } else {
          resource.dispose();
        }
      },
      error => setResult({loadResource, error}),
    );
    return () => {
      isCurrent = false;
      loadedResource?.dispose();
    };
  }, [loadResource]);

  if (result?.loadResource !== loadResource) {
    return null;
  }
  if (!result.resource) {
    throw result.error;
  }
  return result.resource;
}
