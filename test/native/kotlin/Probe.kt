import jp.shiotsuki.widget.core.MARIA
import jp.shiotsuki.widget.core.WidgetDay
import jp.shiotsuki.widget.core.createLitOutline
import jp.shiotsuki.widget.core.getNextJapanMidnight
import jp.shiotsuki.widget.core.readWidgetDay
import java.io.File

private fun formatDayAsJson(day: WidgetDay?): String {
    if (day == null) return "null"
    return WidgetDay::class.java.declaredFields.joinToString(prefix = "{", postfix = "}") { field ->
        field.isAccessible = true
        "\"${field.name}\": \"${field.get(day)}\""
    }
}

/** Prints the result of one call into the widget's core package as JSON. */
fun main(arguments: Array<String>) {
    val result: Any =
        when (val command = arguments[0]) {
            "day" -> formatDayAsJson(readWidgetDay(File(arguments[1]), arguments[2].toLong()))
            "midnight" -> getNextJapanMidnight(arguments[1].toLong())
            "outline" -> createLitOutline(arguments[1].toDouble()).map { listOf(it.x, it.y) }
            "maria" -> MARIA.map { listOf(it.x, it.y, it.radiusX, it.radiusY) }
            else -> error("command must be day, midnight, outline or maria, received $command")
        }
    System.out.write("$result\n".toByteArray())
    System.out.flush()
}
