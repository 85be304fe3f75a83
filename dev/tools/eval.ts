import { parseArgs } from 'node:util'
import { evaluateDirectory, type Miss, type Tally } from './evaluate-directory'
import { runCli } from './run-cli'

runCli(printEvaluation)

/** Prints the misses of a directory of cases, then each measure in total and by file. */
async function printEvaluation(): Promise<void> {
  const [directory, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals
  if (directory === undefined || extraArguments.length > 0)
    throw new Error('Usage: npm run eval -- DIR')

  const { tallies, misses } = await evaluateDirectory(directory)
  const measures = Object.entries(tallies).sort(([first], [second]) => first.localeCompare(second))
  if (measures.length === 0) {
    throw new Error(
      `${directory} has no commands-*, rephrase-*, names-* or everyday* .jsonl file with cases`
    )
  }
  for (const miss of misses) console.log(formatMiss(miss))
  for (const [measure, talliesByFile] of measures)
    console.log(formatMeasure(measure, talliesByFile))
}

function formatMiss({ fileName, text, measures, expected, actual }: Miss): string {
  return [
    `${fileName}: ${text}`,
    `  failed    ${measures.join('; ')}`,
    `  expected  ${JSON.stringify(expected)}`,
    `  actual    ${JSON.stringify(actual)}\n`,
  ].join('\n')
}

function formatMeasure(measure: string, talliesByFile: Record<string, Tally>): string {
  const total = Object.values(talliesByFile).reduce((sum, tally) => ({
    passCount: sum.passCount + tally.passCount,
    caseCount: sum.caseCount + tally.caseCount,
  }))
  const fileRows = Object.entries(talliesByFile).map(([fileName, tally]) =>
    formatRow(`  ${fileName}`, tally)
  )
  return [formatRow(measure, total), ...(fileRows.length > 1 ? fileRows : [])].join('\n')
}

function formatRow(label: string, { passCount, caseCount }: Tally): string {
  const percentage = `${((100 * passCount) / caseCount).toFixed(1)}%`
  return `${label.padEnd(50)} ${percentage.padStart(6)}  ${passCount}/${caseCount}`
}
