import { measureTrackFile } from './measureTrackFile';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent measure-track -- FILE...');
  process.exit(2);
}

// npm runs scripts in the project root; FILE is relative to where the user typed the command.
process.chdir(process.env.INIT_CWD ?? '.');
for (const file of files) {
  const result = await measureTrackFile(file);
  console.log(JSON.stringify(result));
  if (result.error) process.exitCode = 1;
}
