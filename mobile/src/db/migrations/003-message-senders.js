// A message that is already here has no sender until it is pulled again.
export default "ALTER TABLE messages ADD COLUMN authorName TEXT";
