import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import type {photosApi} from '../../api/photos';
import {Card} from '../basic/Card';
import {Icon} from '../basic/Icon';
import {PhotoThumbnail} from './PhotoThumbnail';

interface RemotePhotoProps {
  /** Any endpoint with the request and response of `getAttachment`. */
  endpoint: Pick<typeof photosApi.getAttachment, 'useQuery'>;
  id: string;
  title: string;
  size: number;
}

/** A photo from the server. The full size is downloaded only when opened. */
export function RemotePhoto({
  endpoint,
  id,
  title,
  size,
}: RemotePhotoProps): ReactNode {
  const {t} = useTranslation();
  const [hasOpened, setHasOpened] = useState(false);
  const thumbnail = endpoint.useQuery(
    {params: {id}, query: {size: 'thumbnail'}},
    {refetchOnFocus: false},
  );
  const full = endpoint.useQuery(
    {params: {id}, query: {size: 'full'}},
    {refetchOnFocus: false, skip: !hasOpened},
  );

  if (thumbnail.currentData) {
    return (
      <PhotoThumbnail
        title={title}
        size={size}
        uri={thumbnail.currentData.dataUri}
        fullUri={full.currentData?.dataUri}
        onOpen={() => (full.isError ? full.refetch() : setHasOpened(true))}
      />
    );
  }
  return (
    <Card
      aria-label={t('photos.load', {name: title})}
      onPress={() => thumbnail.refetch()}
      style={[styles.placeholder, {width: size, height: size}]}>
      {thumbnail.isFetching ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name="image-refresh-outline" size={28} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({placeholder: {alignItems: 'center'}});
