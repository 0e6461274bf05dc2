export { MissingRecordScreen as default } from '@/src/components/states/MissingRecordScreen';
