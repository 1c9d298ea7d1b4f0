import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppStoreContext = createContext(null);

export const useAppStore = (selector) => useStore(useContext(AppStoreContext).store, selector);

export const useActions = () => useContext(AppStoreContext).actions;

export const useClient = () => useContext(AppStoreContext).client;

export const useIsOffline = () => useAppStore((state) => state.connectionError !== null);

export const useIsConnected = () => useAppStore((state) => state.isConnected);

export const useTempUnit = () => useAppStore((state) => state.user?.tempUnit);

export const useDevice = (deviceId) => useAppStore((state) => state.devices?.[deviceId]);

/** Whether the device's state is current: both the unit and the app reach the server. */
export const useIsLive = (device) => useIsConnected() && device.online;
