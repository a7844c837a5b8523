export { HomeTabs as default } from "@/components/home/HomeTabs";
