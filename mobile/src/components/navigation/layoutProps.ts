import type { Stack } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

export type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];
export type TabsLayoutProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['layout']>>[0];
