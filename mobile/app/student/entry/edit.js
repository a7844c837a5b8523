export { EntryFormScreen as default } from "@/components/entry/EntryFormScreen";
