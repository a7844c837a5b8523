import "@expo/metro-runtime";
// Before the router: the system may wake the app for a sync with no screen.
import "@/backgroundSync";
import "expo-router/entry";
