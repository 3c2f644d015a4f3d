import { StyleSheet } from 'react-native';
import packageManifest from '../../../package.json';
import ScreenHeader from '../../components/ScreenHeader';
import AppText from '../../controls/AppText';
import Icon from '../../controls/Icon';
import ListRow from '../../controls/ListRow';
import RowCard from '../../controls/RowCard';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SectionTitle from '../../controls/SectionTitle';
import useReferenceData from '../../hooks/useReferenceData';
import useUser from '../../hooks/useUser';
import PrivacyCard from './controls/PrivacyCard';
import UserCard from './controls/UserCard';
import useSignOut from './useSignOut';

const ProfileScreen = ({ navigation }) => {
  const user = useUser();
  const { branch } = useReferenceData();
  const [signOut] = useSignOut();

  return (
    <Screen>
      <ScreenHeader title="Profile" />
      <ScreenScrollView>
        <UserCard user={user} branch={branch} />
        <SectionTitle>Account</SectionTitle>
        <RowCard>
          <ListRow
            leading={<Icon name="account-edit-outline" color="primary" />}
            title="Change name"
            onPress={() => navigation.navigate('DisplayNameForm')}
          />
          <ListRow
            leading={<Icon name="lock-outline" color="primary" />}
            title={user.hasPassword ? 'Change password' : 'Set a password'}
            subtitle={!user.hasPassword && 'You sign in with an e-mail code.'}
            onPress={() => navigation.navigate('PasswordForm')}
          />
          <ListRow
            leading={<Icon name="logout" color="primary" />}
            title="Sign out"
            trailing={null}
            onPress={signOut}
          />
        </RowCard>
        <SectionTitle>Privacy</SectionTitle>
        <PrivacyCard />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.version}
        >{`Pestmark ${packageManifest.version}`}</AppText>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ version: { textAlign: 'center' } });

export default ProfileScreen;
