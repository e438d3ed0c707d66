import type { LegalText } from './legal-text.en';

export const portuguese: LegalText = {
  operator: 'Quem gere este serviço',
  noOperator: 'Quem o gere não indicou nome nem contacto.',
  openProfile: 'Abrir o Perfil na app web',
  pages: {
    privacy: {
      title: 'Privacidade',
      parts: [
        [
          'O que guardamos',
          'O teu nome de utilizador, um hash da palavra-passe, o nome, a data de nascimento, a universidade e a cidade, as noites a que vais, os teus amigos, quem bloqueias, os artistas que segues, as tuas denúncias e alertas e o token de notificações do telemóvel. Se organizares, também as tuas noites e cartazes. As denúncias sobre ti e as decisões da moderação sobre ti ou as tuas noites ficam associadas à tua conta.',
          'Também fica guardada a data em que aceitaste os termos. Tudo isto serve apenas para te prestar este serviço. Não há publicidade nem rastreio, e nada é vendido.',
        ],
        [
          'Quem vê',
          'Qualquer pessoa com conta pode encontrar o teu nome e a tua tag, a menos que haja um bloqueio entre vocês. Só os teus amigos veem onde vais. Todos os outros, incluindo organizadores e moderadores, veem apenas contagens. Os moderadores veem o nome de quem organiza uma noite e de quem é denunciado. Leem as denúncias sem o nome de quem as fez, e podem suspender essa pessoa sem o ficar a saber.',
          'Quem tiver a ligação de uma noite aberta a todos vê o cartaz, a hora, o local, o line-up e a descrição, sem contagens nem nomes. O local é sugerido a outros organizadores.',
        ],
        [
          'A tua localização',
          'É arredondada a cerca de 100 m, serve para ordenar a lista e nunca é guardada. Só fica guardada a cidade mais próxima. As imagens do mapa vêm da Mapbox, que vê a zona que estás a consultar.',
        ],
        [
          'No teu dispositivo',
          'A app guarda a tua sessão e uma cópia das tuas listas, para abrir sem rede. Terminar a sessão apaga-as. Não usa cookies.',
        ],
        [
          'Limites diários',
          'As noites, os rascunhos, os artistas novos, os cartazes, as denúncias e as mudanças de universidade têm um limite diário, por isso guardamos a hora de cada um durante um dia. Quando uma entrada falha, ou uma conta com menos de uma semana publica, guardamos até um dia um hash com chave do endereço de rede. O endereço em si nunca é guardado.',
        ],
        [
          'Os teus direitos',
          'Os teus dados ficam guardados até eliminares a conta. No Perfil podes corrigi-los ou eliminá-los. Para obteres uma cópia, ou para outro pedido, escreve a quem gere o serviço. Também podes apresentar queixa à Comissão Nacional de Proteção de Dados (CNPD).',
        ],
      ],
    },
    terms: {
      title: 'Termos',
      parts: [
        [
          'O serviço',
          'Tens de ter 16 anos ou mais. A app divulga noites e não vende bilhetes. Os organizadores respondem pelas suas noites, que podem mudar ou ter limites de idade próprios.',
        ],
        [
          'O que não podes publicar',
          'Isto aplica-se a nomes, noites, cartazes, artistas e denúncias. Não toleramos conteúdos nem comportamentos abusivos.',
          [
            'Algo ilegal, ou que o promova',
            'Ódio, ameaças, assédio ou humilhação de alguém',
            'Conteúdo sexual ou violento, e tudo o que ponha menores em perigo',
            'Dados privados, morada ou imagem de outra pessoa sem o seu consentimento',
            'Noites falsas, burlas e spam',
            'Fazeres-te passar por outra pessoa ou organização',
            'Cartazes ou textos que não tenhas o direito de usar',
          ],
        ],
        [
          'O que publicas',
          'Continua a ser teu. Autorizas este serviço a mostrá-lo na app e na sua ligação até o eliminares.',
        ],
        [
          'Denúncias e moderação',
          'Podes denunciar qualquer noite ou pessoa, e bloquear qualquer pessoa. Os moderadores podem ocultar uma noite ou suspender uma conta que viole estes termos. Para contestares uma decisão, escreve a quem gere o serviço.',
        ],
      ],
    },
    'delete-account': {
      title: 'Eliminar a conta',
      parts: [
        [
          'Como',
          'Entra na tua conta, no telemóvel ou em qualquer navegador, e escolhe «Eliminar a minha conta» no fim do Perfil. Se nunca concluíste o perfil, a opção está no fim desse formulário. Se perdeste a palavra-passe, a página de entrada aceita o teu código de recuperação.',
        ],
        [
          'O que é apagado e o que fica',
          'Ao eliminares a conta, sais logo de todas as contagens e listas, e o resto é apagado no prazo de um dia. Se isso cancelar uma noite tua, quem ia fica com um alerta com o título e a data.',
          'As tuas denúncias ficam, sem o teu nome nem o teu texto. As cópias de segurança de quem gere o serviço mantêm os teus dados até serem substituídas.',
        ],
      ],
    },
    credits: {
      title: 'Créditos dos dados',
      parts: [
        [
          'Dados de moradas e mapas',
          "Moradas: Instituto Nacional de Estatística, I.P., Base Nacional de Moradas. © Contribuidores do OpenStreetMap (ODbL). Contém dados da Carris Metropolitana (ODbL e CC BY 4.0). Informação geográfica cedida pela Direção-Geral do Território (DGT). Dados de Who's On First (https://whosonfirst.org/docs/licenses/), GeoNames (CC BY), Quattroshapes (CC BY) e Eurostat. Contém dados dos SMTUC, Serviços Municipalizados de Transportes Urbanos de Coimbra, publicados em dados.gov.pt (CC BY 4.0), e da Wikidata (CC0). Contornos dos outros países: Natural Earth. Nomes de instituições da Direção-Geral do Ensino Superior (DGES) e do Research Organization Registry (CC0). Os dados foram modificados.",
          'Algumas praças, ruas e campus foram compilados por um modelo de linguagem, e os seus pontos são aproximados.',
        ],
      ],
    },
  },
};
