import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Why Paywall opened. `teamCount` is the number of teams that the plan must cover. */
export type PaywallTrigger =
  { reason: 'createAuction' | 'cast' | 'browse' } | { reason: 'teamLimit'; teamCount: number };

export type HomeTabParams = {
  MyAuctions: undefined;
  Search: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Join: { code?: string } | undefined;
  CreateAuction: undefined;
  EditAuction: { auctionId: string };
  Setup: { auctionId: string; tab?: 'teams' | 'lots' | 'share' };
  ImportLots: { auctionId: string };
  LiveAuction: { auctionId: string };
  ActivityLog: { auctionId: string };
  Report: { auctionId: string };
  Cast: { auctionId: string };
  CastFullScreen: { url: string };
  Paywall: PaywallTrigger;
  Help: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
