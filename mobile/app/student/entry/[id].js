export { EntryDetailScreen as default } from "@/components/entry/EntryDetailScreen";
