import type { Translated } from '../catalogue';
import type { audit as english } from '../en/audit';

export const audit: Translated<typeof english> = {
  compare: {
    title: 'Comparar talón',
    verdict: 'Resultado',
    start: 'Escribe las cifras de tu talón de pago para compararlo.',
    estimate: 'Estimado',
    stub: 'Talón',
    fromStub: 'De tu talón de pago',
    stubNumber: 'Talón {{number}}',
    gross: 'Pago bruto (Gross pay)',
    addLines: 'Agrega las líneas de pago para saber más',
    lines_one: '{{count}} línea de pago',
    lines_other: '{{count}} líneas de pago',
    addLine: 'Agregar línea',
    sameLines: 'Usar las líneas de la vez pasada',
    lineLabel: 'Nombre en el talón',
    removeLine: 'Quitar línea: {{name}}',
    addStub: 'Agregar otro talón del periodo',
    removeStub: 'Quitar talón {{number}}',
    backPay: 'Pago retroactivo (Back pay)',
    backPayFor: '¿De qué periodo es el pago retroactivo?',
    thisPeriod: 'Este periodo',
    earlierPeriod: 'Un periodo anterior',
    isBackPay: 'A un talón anterior le faltó dinero. ¿{{amount}} de este son pago atrasado?',
    itIsBackPay: 'Sí, es pago atrasado',
    cashTips: 'El estimado no incluye {{amount}} de propinas que no pasan por nómina.',
    replaced: 'Se reemplazó la comparación anterior',
    table: 'Estimado y talón',
    both: 'Estimado {{estimate}}\nTalón {{stub}}',
    notEntered: 'sin anotar',
    label: { under: 'Posible pago de menos', over: 'Más que el estimado' },
    sentence: {
      under: 'El talón tiene {{amount}} menos que el estimado.',
      over: 'El talón tiene {{amount}} más que el estimado.',
    },
    estimateChanged: 'El estimado era de {{then}} cuando guardaste esto. Ahora es de {{now}}.',
    plannedTitle_one: '¿Trabajaste {{count}} turno planeado?',
    plannedTitle_other: '¿Trabajaste {{count}} turnos planeados?',
    planned: 'Un turno planeado no entra en el estimado hasta que lo confirmes.',
    replaceTitle: '¿Reemplazar una comparación anterior?',
    replace:
      'Algunos de estos días ya se compararon: {{periods}}. Un día solo puede estar en una comparación, así que se borrarán esos talones y sus faltantes.',
    replaceYes: 'Reemplazarla',
    deleteTitle: '¿Borrar esta comparación?',
    deleted: 'Comparación borrada',
  },
  audit: {
    title: 'Por qué hay diferencia',
    outcome: {
      matches: 'Coincide con el estimado',
      ordinaryReason: 'Una razón normal',
      cannotTell: 'Aún no se sabe',
      worthAsking: 'Vale la pena preguntar',
    },
    verdict: {
      matches: 'El talón coincide con lo que registraste.',
      ordinaryReason: 'La diferencia concuerda con {{causes}}. Comparando lo mismo, es de {{amount}}.',
      cannotTell: 'Para saberlo, primero aclara {{causes}}.',
      worthAsking: 'Al talón parecen faltarle {{amount}}, lo que concuerda con {{causes}}.',
      unexplained: 'Al talón parecen faltarle {{amount}}, y ninguna causa común lo explica.',
    },
    or: 'O bien: {{name}}',
    worked: 'Del {{from}} al {{to}} trabajé {{time}}.',
    orShifts: 'También podría ser el turno del {{days}}.',
    likeForLike: 'Diferencia comparando lo mismo',
    setAside: 'Se deja aparte: {{list}}',
    unexplained: 'Queda sin explicar',
    linesShort: 'Las líneas suman {{amount}} menos que el bruto. ¿Falta alguna?',
    linesOver: 'Las líneas suman {{amount}} más que el bruto. Revisa sus montos.',
    lineByLine: 'Línea por línea',
    notChecked: 'Sin revisar: {{list}}.',
    unchecked: {
      hours: 'las horas',
      rates: 'la tarifa de cada línea',
      setAside: 'el pago que se dejó aparte',
      rules: 'la ley de donde trabajas',
      workweek: 'cuándo empieza la semana laboral',
      estimatedTimes: 'los horarios estimados',
      deductions: 'impuestos y deducciones',
    },
    question: {
      rules: '¿Dónde trabajas?',
      workweek: '¿La semana laboral de tu empleador empieza el {{start}}?',
      period: '¿Este talón es del periodo {{period}}?',
      isGross: '¿El monto es el bruto de este periodo, antes de impuestos?',
      logComplete: '¿Tu registro de este periodo está correcto y completo?',
      tookLunch: '¿Tomaste descanso para comer estos días? {{days}}',
      onNextStub: '¿Este pago está en el siguiente talón?',
      paysOvertime: '¿Este empleador te ha pagado horas extra antes?',
    },
    chooseRules: 'Elegir un lugar',
    workweekSet: 'Se cambió la semana laboral',
    askAgain: 'Repetir las preguntas',
  },
  cause: {
    unloggedPay: {
      name: 'un pago que no está en el registro',
      says: 'El talón tiene pagos que no registré: {{names, unglossed}}. El resto se compara sin ellos.',
    },
    clockNoise: {
      name: 'pequeñas diferencias entre relojes',
      says: 'Las horas varían {{time}} en total, unos minutos por turno, con las tarifas correctas.',
    },
    evenRounding: {
      name: 'un redondeo hacia ambos lados',
      says: 'Las horas cuadran con entradas y salidas redondeadas a los {{minutes}} minutos más cercanos.',
    },
    overnightShift: {
      name: 'un turno de noche dividido entre talones',
      says: 'Parte de lo trabajado el {{shifts}} puede estar en el talón anterior o el siguiente.',
    },
    splitWeek: {
      name: 'horas extra pasadas al siguiente talón',
      says: 'Una semana laboral termina después de este periodo, así que sus horas extra pueden estar en el siguiente talón.',
    },
    paidMore: {
      name: 'mejores condiciones que las del estimado',
      says: 'Las horas cuadran, y el talón paga {{amount}} más en {{names, unglossed}}.',
    },
    hoursNeeded: {
      name: 'las horas del talón',
      says: 'Solo con el bruto no se puede saber la causa. Escribe las horas del talón o sus líneas de pago.',
    },
    linesNeeded: {
      name: 'las líneas del talón',
      says: 'El bruto puede incluir propinas, tiempo libre pagado o un bono. Escribe todas las líneas de pago del talón.',
    },
    rulesNeeded: {
      name: 'qué reglas se aplican',
      says: 'La respuesta depende de la ley de horas extra de donde trabajas.',
    },
    otherWorkweek: {
      name: 'cuándo empieza la semana laboral',
      says: 'Si la semana laboral empieza el {{start}}, el talón cuadra.',
    },
    otherPeriod: { name: 'las fechas del talón', says: 'El talón cuadra con el registro del periodo {{period}}.' },
    net: {
      name: 'si este es el bruto',
      says: 'Las horas cuadran, y el monto parece ser el pago neto. Busca el bruto, antes de impuestos.',
    },
    yearToDate: {
      name: 'si este es el bruto del periodo',
      says: 'Las horas cuadran, y el monto parece ser el acumulado del año.',
    },
    moreHours: {
      name: 'si el registro está completo',
      says: 'El talón tiene más horas que el registro. Puede que falte registrar un turno.',
    },
    overlap: {
      name: 'el cruce de turnos en el registro',
      says: 'Hay turnos que se cruzan ({{shifts}}), así que el estimado cuenta parte del tiempo dos veces.',
    },
    running: { name: 'el turno que sigue en curso', says: 'Falta marcar la salida de un turno de este periodo.' },
    unconfirmed: { name: 'los turnos planeados', says: 'Lo planeado para el {{shifts}} sigue sin confirmar.' },
    lunchNotLogged: {
      name: 'las comidas que faltan en el registro',
      says: 'El talón descuenta descansos para comer que no están en el registro. Agrégalos a: {{days}}.',
    },
    missingShift: {
      name: 'un turno que falta',
      says: 'Trabajé el {{shifts}}, y al talón le falta ese mismo tiempo: {{time}}.',
    },
    beforeBreak: {
      name: 'un turno incompleto',
      says: 'Trabajé el {{shifts}}, y al talón le falta el tiempo antes de mi descanso: {{time}}.',
    },
    afterBreak: {
      name: 'un turno incompleto',
      says: 'Trabajé el {{shifts}}, y al talón le falta el tiempo después de mi descanso: {{time}}.',
    },
    automaticLunch: {
      name: 'un descanso para comer descontado automáticamente',
      says: 'Al talón le faltan {{minutes}} minutos por cada uno de estos días, aparte de los descansos que registré: {{days}}.',
    },
    breakTwice: {
      name: 'un descanso descontado dos veces',
      says: 'El talón tiene {{time}} de menos, como si mis descansos se hubieran descontado dos veces estos días: {{days}}.',
    },
    oneWayRounding: {
      name: 'un redondeo hacia un solo lado',
      says: 'El talón tiene {{time}} de menos, como si las entradas se redondearan hacia arriba y las salidas hacia abajo, en bloques de {{minutes}} minutos.',
    },
    minutesAsDecimals: {
      name: 'minutos leídos como decimales',
      says: 'El talón tiene {{time}} de menos, como si los minutos se leyeran como centésimas de hora (38:45 como 38.45).',
    },
    clockChangeHour: {
      name: 'la hora en que se atrasó el reloj',
      says: 'El reloj se atrasó mientras trabajaba el {{shifts}}, y no veo ese tiempo adicional: {{time}}.',
    },
    timecardDiffers: {
      name: 'una tarjeta de horas distinta del registro',
      says: 'El talón sigue la tarjeta de horas, que tiene {{time}} menos que mi registro, en estos días: {{days}}.',
    },
    overtimeAtStraightTime: {
      name: 'horas extra pagadas como regulares',
      says: 'Las horas están en el talón, pero no veo la tarifa de horas extra.',
    },
    weeksAveraged: {
      name: 'dos semanas promediadas',
      says: 'Parece que las horas extra se cuentan sobre todo el periodo, y no por cada semana laboral.',
    },
    rolesCountedApart: {
      name: 'puestos contados por separado',
      says: 'Parece que mis puestos se cuentan por separado, aunque juntos pasan el límite de horas extra.',
    },
    doubleTimeAsOvertime: {
      name: 'horas dobles pagadas como extra',
      says: 'No veo la tarifa de horas dobles en mis días más largos.',
    },
    dailyOvertimeMissing: {
      name: 'horas extra diarias sin incluir',
      says: 'No veo horas extra por el tiempo que pasa del límite diario.',
    },
    tippedOvertimeOnCashWage: {
      name: 'horas extra calculadas solo con el salario directo',
      says: 'Parece que las horas extra se calculan con mi salario directo, sin el crédito de propinas.',
    },
    differentialsLeftOut: {
      name: 'horas extra calculadas solo con la tarifa base',
      says: 'Parece que la tarifa de horas extra no incluye mis diferenciales.',
    },
    bonusLeftOut: {
      name: 'horas extra calculadas solo con la tarifa base',
      says: 'Parece que la tarifa de horas extra no incluye mi bono.',
    },
    otherRatesLeftOut: {
      name: 'horas extra calculadas con una sola tarifa',
      says: 'Parece que las horas extra usan una de mis tarifas, y no su promedio de la semana.',
    },
    wrongRate: {
      name: 'una tarifa por hora distinta',
      says: 'Esperaba {{expected}} por hora, y el talón cuadra con {{paid}}, en estos días: {{days}}.',
    },
    differentialMissing: { name: 'un diferencial que falta', says: 'No veo todo mi pago de diferenciales: {{names}}.' },
    mealPremiumMissing: {
      name: 'la falta de la prima por comida',
      says: 'No veo la hora adicional por no haber tenido descanso para comer, en estos días: {{days}}.',
    },
    otherPayMissing: {
      name: 'otros pagos sin incluir',
      says: 'No veo todo lo que esperaba por concepto de {{names, unglossed}}.',
    },
    unexplained: {
      name: 'un faltante sin causa común',
      says: 'El talón tiene {{amount}} menos que mi registro en {{names, unglossed}}, y no sé por qué.',
    },
  },
};
