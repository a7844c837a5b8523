// In the browser this takes any file of the database's pool, and doesn't mind one that is missing.
export { deleteDatabaseAsync as removeDatabaseFile } from "expo-sqlite";
