import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSurfaces } from '@/styles/theme';
import { Failure } from './states';

function Crashed({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={[useSurfaces().page, { justifyContent: 'center' }]}>
      <Failure error={undefined} onRetry={onRetry} />
    </View>
  );
}

export class CrashGuard extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
