import { useNavigation } from '@react-navigation/native';
import { useMe, useSignedIn } from '../../hooks/account/useAccount';
import { Screen } from './Screen';
import { Scroller } from './Scroller';
import { EmptyState, Loaded } from './States';

/** A screen of personal details: `children(me)` for a signed-in buyer, and an invitation for anyone else. */
export function SignedInOnly({ title, children }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      {useSignedIn() ? (
        <WithMe>{children}</WithMe>
      ) : (
        <Scroller>
          <EmptyState
            icon="lock-closed-outline"
            title="Sign in to continue"
            message="Your cart and anything you typed are still here."
            action="Sign in"
            onPress={() => navigation.navigate('SignIn', { then: 'back' })}
          />
        </Scroller>
      )}
    </Screen>
  );
}

function WithMe({ children }) {
  return <Loaded query={useMe()}>{children}</Loaded>;
}
