import type {ReactNode} from 'react';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {Resource} from '../../hooks/useResource';
import {FreshnessBanner} from './FreshnessBanner';
import {ResourcePlaceholder} from './ResourcePlaceholder';
import {Screen} from './Screen';

interface ResourceScreenProps<Data> {
  resource: Resource<Data>;
  children(data: Data): ReactNode;
  renderFooter?(data: Data): ReactNode;
}

/** A `Screen` for server data, with its loading, error and offline states. */
export function ResourceScreen<Data>({
  resource,
  children,
  renderFooter,
}: ResourceScreenProps<Data>): ReactNode {
  const refreshControl = useRefreshControl(resource.refresh);
  const {data} = resource;
  return (
    <>
      <FreshnessBanner resource={resource} />
      <Screen
        refreshControl={refreshControl}
        footer={data !== undefined && renderFooter?.(data)}>
        {data === undefined ? (
          <ResourcePlaceholder resource={resource} />
        ) : (
          children(data)
        )}
      </Screen>
    </>
  );
}
