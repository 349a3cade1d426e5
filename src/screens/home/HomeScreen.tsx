import type {ReactNode} from 'react';
import {homeApi} from '../../api/home';
import {ResourceScreen, StatusBarSpacer} from '../../components';
import {useResource} from '../../hooks/useResource';
import {ComingUp} from './components/ComingUp';
import {DrivingBanNotice} from './components/DrivingBanNotice';
import {FirstLinkCard} from './components/FirstLinkCard';
import {HomeHeader} from './components/HomeHeader';
import {ServiceTiles} from './components/ServiceTiles';
import {VerificationNotice} from './components/VerificationNotice';

export function HomeScreen(): ReactNode {
  const resource = useResource(homeApi.getHome, {});
  return (
    <>
      <StatusBarSpacer />
      <ResourceScreen resource={resource}>
        {home => (
          <>
            <HomeHeader user={home.user} unreadCount={home.unreadCount} />
            <VerificationNotice
              user={home.user}
              onCheckAgain={resource.refresh}
            />
            <DrivingBanNotice licence={home.licence} />
            <FirstLinkCard home={home} />
            <ComingUp home={home} />
            <ServiceTiles home={home} />
          </>
        )}
      </ResourceScreen>
    </>
  );
}
