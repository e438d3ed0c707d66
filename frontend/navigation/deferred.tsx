import { createElement, useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { Failure, Loading } from '@/components/ui/states';
import { useOffline } from '@/hooks/use-store';
import { bundles } from '@/services/bundles';
import { reloadIfOutdated } from '@/services/releases';
import { useSurfaces } from '@/styles/theme';

type Bundles = { [Name in keyof typeof bundles]: Awaited<ReturnType<(typeof bundles)[Name]>> };

const loaded: Partial<Bundles> = {};

async function load<Name extends keyof Bundles>(name: Name) {
  return (loaded[name] ??= (await bundles[name]()) as Bundles[Name]);
}

/** Fetches what Today does not need, so that it is there if the network goes. */
export async function preloadBundles() {
  for (const name of Object.keys(bundles) as (keyof Bundles)[]) await load(name).catch(() => {});
}

/** A component from a bundle that loads later. Unlike `React.lazy`, it can try again after a failure. */
export function deferred<Name extends keyof Bundles, Member extends keyof Bundles[Name]>(
  name: Name,
  member: Member,
  { inline = false } = {},
) {
  type Props = Bundles[Name][Member] extends ComponentType<infer Own> ? Own : never;

  return function Deferred(props: Props) {
    const [bundle, setBundle] = useState<Bundles[Name] | undefined>(loaded[name]);
    const [failed, setFailed] = useState(false);
    const offline = useOffline();
    const { page } = useSurfaces();
    useEffect(() => {
      if (failed && offline) return;
      load(name).then(setBundle, () => {
        setFailed(true);
        // A new release has other bundles. A part of a screen is not worth what was typed in the rest.
        if (!inline) void reloadIfOutdated();
      });
    }, [failed, offline]);

    if (bundle) return createElement(bundle[member] as ComponentType<object>, props as object);
    if (inline) return null;
    return (
      <View style={[page, { justifyContent: 'center' }]}>
        {failed ? <Failure error={{ code: 'offline' }} onRetry={() => setFailed(false)} /> : <Loading />}
      </View>
    );
  };
}
