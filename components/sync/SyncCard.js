import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSyncStore } from '../../hooks/useStores';
import Card from '../common/Card';
import SignedInStatus from './SignedInStatus';
import SignedOutStatus from './SignedOutStatus';

export default function SyncCard() {
  const user = useSyncStore((state) => state.user);
  return (
    <Card style={styles.card}>
      {user ? <SignedInStatus email={user.email} /> : <SignedOutStatus />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md }
});
