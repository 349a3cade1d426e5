import {Component, useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {api} from '../../api/api';
import {useStoreDispatch} from '../../hooks/useStore';
import {savedDataCleared} from '../../store/rootReducer';
import {useColors} from '../../theme/themes';
import {Button} from '../basic/Button';
import {EmptyState} from '../feedback/EmptyState';

function CrashMessage({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const dispatch = useStoreDispatch();

  // A saved response that caused the error would repeat it at every launch.
  useEffect(() => {
    dispatch(savedDataCleared());
    dispatch(api.util.resetApiState());
  }, [dispatch]);

  return (
    <View style={[styles.page, {backgroundColor: colors.page}]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crashTitle')}
        hint={t('common.crashHint')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

interface State {
  hasCrashed: boolean;
}

export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasCrashed: false};

  static getDerivedStateFromError(): State {
    return {hasCrashed: true};
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashMessage onRetry={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center'},
});
